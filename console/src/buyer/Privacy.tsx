import { Link, Typography } from '@mui/material';
import type { Reply } from '@rel/domain/api/contract';
import { countOf } from '@rel/domain/rules/text';
import type { ReactElement } from 'react';
import { BulletList } from '../components/BulletList';
import { StandalonePage } from '../components/Page';
import { QueryState } from '../components/QueryState';
import { useApiQuery } from '../hooks/useApi';

export function PrivacyLink(): ReactElement {
  return (
    <Link href="/privacy" target="_blank" variant="body2" sx={{ alignSelf: 'flex-start', py: 1.5 }}>
      Privacy notice
    </Link>
  );
}

/** Each line states what the code does, so change them together. */
function noticeSections(retention: string): Record<string, string[]> {
  return {
    'If you are a buyer: what we keep': [
      'Your name and mobile number, and the budget, kind of home, areas and timing that you give.',
      'Each enquiry, with its time, whether you agreed to be contacted, and where it came from: our page, an advertisement or a property portal. An agent can also register you as their client.',
      'Our notes of calls, your site visits, your chat with the agent, and the agent’s notes. Of a call through us we keep its time and length, and no recording.',
      'If you book a home, its price and a copy of your agreement.',
    ],
    'Why, and who sees it': [
      'We use it to call you, suggest projects, arrange visits, text you about them, and pay the agent.',
      'Our staff can see all of it, and each look at your number is logged.',
      'The agent who takes your visit sees your first name, your needs, our note for them and your chat. We never show them your number. Their agency sees your first name and the visit.',
      'The developer’s desk can be shown a slip with your name, your reference and the time of your visit.',
      'Telephone operators get your number, to carry our texts and calls.',
    ],
    'For how long': [
      `We erase your details once ${retention} have passed with no enquiry, call, visit or change to a booking, unless a visit or a booking is still open.`,
      'Figures and invoices stay, without your name or number. So does a one-way code of an imported enquiry, which stops an old list from bringing you back. Backups that were made earlier are not changed.',
    ],
    'Your choices': [
      'Withdraw your consent on the page that our texts link to. That cancels your visits, and ends our calls and texts.',
      'Tell our caller, or write to us, if you do not want to be called.',
      'Write to us to see, correct or erase your details, or to complain. We can erase them once you have no open visit or booking.',
      'You can also complain to the Data Protection Board of India.',
    ],
    'If you are an agent': [
      'We keep your name, mobile number, agency and areas to run your account, and your PAN and bank details to pay you.',
      'While you take leads, we keep your latest location to offer you visits nearby. When you mark a visit done, we keep how far you were from the site.',
      'We keep your offers, visits, notes, chat, bookings, invoices and training. Other agents see your name and points on the leaderboard.',
      'All of it stays until you delete your account, in Profile. Figures and invoices then stay without your details.',
    ],
  };
}

function Notice({
  legal_name,
  address,
  privacy_email,
  retention_months,
}: Reply<'GET /privacy'>): ReactElement {
  return (
    <>
      <Typography sx={{ overflowWrap: 'anywhere' }}>
        {legal_name ?? 'The operator of this service'} is responsible for your details.
        {address ? (
          <>
            {' '}
            Write to us at {privacy_email && <Link href={`mailto:${privacy_email}`}>{privacy_email}</Link>}
            {privacy_email && ' or '}
            {address}.
          </>
        ) : (
          ' It has not yet given an address to write to.'
        )}
      </Typography>
      {Object.entries(noticeSections(countOf(retention_months, 'month'))).map(([title, lines]) => (
        <Typography key={title} component="section">
          <Typography component="h2" sx={{ fontWeight: 700 }}>
            {title}
          </Typography>
          <BulletList items={lines} />
        </Typography>
      ))}
    </>
  );
}

export function Privacy(): ReactElement {
  return (
    <StandalonePage title="Privacy notice">
      <QueryState query={useApiQuery('GET /privacy')}>{(settings) => <Notice {...settings} />}</QueryState>
    </StandalonePage>
  );
}
