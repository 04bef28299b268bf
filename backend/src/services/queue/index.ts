export { readVitals } from '../../models/queue/board';
export {
  deleteDispatch,
  findDispatch,
  insertRechecks,
  lockQueue,
  openDispatch,
  setDispatchState,
} from '../../models/queue/dispatches';
export {
  eraseTurns,
  liftBars,
  liftBarsForSlot,
  markTakenAway,
  type OfferRow,
  updateOffer,
} from '../../models/queue/offers';
export { findRosterAgent } from '../../models/queue/roster';
export { pageTurns } from '../../models/queue/turns';
export { AnswersUnderWay } from './answersUnderWay';
export { type BoardRows, describeBoard, describeTrail, type TrailRows } from './board';
export { dispatchLeads } from './dispatcher';
export type { QueueEvents } from './events';
export { expireOffers, forgetOldSkips } from './expiry';
export { refreshOfferHours, turnOfferHours } from './offerHours';
export { prepareOfferTexts } from './offerTexts';
export { describeOffer, listOffers } from './offerViews';
export {
  type Answer,
  answerOffer,
  declineOffer,
  offerRefusal,
  recordAnswer,
  reportShown,
  stateNow,
} from './offers';
export { PositionUpdates } from './positionUpdates';
export { listAgents } from './roster';
export { describeQueueStatus, reportLocation, setTakingLeads } from './takingLeads';
export { endTestOffer, requestTestOffer, runTestOffers } from './testOffers';
export { pauseLeadsAt, removeFromQueue, wakeLeadsAt, withdrawOffers } from './withdrawals';
