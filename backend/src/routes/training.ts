import type { trainingRoutes } from '@rel/domain/api/training';
import { VIDEO_ENDED } from '@rel/domain/rules/training';
import {
  describeCourse,
  listCourses,
  listModules,
  markWatched,
  postProgress,
  removeModule,
  saveModule,
  storeVideo,
  videoKey,
} from '../services/training';
import type { Handlers } from './handlers';

function playerPage(source: string): string {
  return `<!doctype html><html lang="en"><meta name="viewport" content="width=device-width"><title>Training video</title>
<body style="margin:0;background:black"><video src="${source}" controls playsinline style="display:block;width:100vw;height:100vh"></video>
<script src="${source}&amp;view=script"></script></body></html>`;
}

// Not inline, which the pages' content security policy forbids.
const PLAYER_SCRIPT = `document.querySelector('video').addEventListener('ended', () =>
  window.ReactNativeWebView ? ReactNativeWebView.postMessage('${VIDEO_ENDED}') : parent.postMessage('${VIDEO_ENDED}', '*'));`;

export const trainingHandlers: Handlers<typeof trainingRoutes> = {
  'GET /training': ({ ctx, caller, query }) => listCourses(ctx, caller, query),
  'GET /training/{id}': ({ ctx, caller, params }) => describeCourse(ctx, caller, params.id),
  'POST /training/{id}/progress': ({ ctx, caller, params, body }) =>
    postProgress(ctx, caller.agent_id, params.id, body),
  'PUT /training/{id}/watched': ({ ctx, caller, params }) => markWatched(ctx, caller.agent_id, params.id),
  'GET /videos/{name}': ({ ctx, params, query, request, response }) => {
    const { expires, signature } = request.query;
    if (query.view === 'script') response.type('js').send(PLAYER_SCRIPT);
    else if (query.view)
      response.send(
        playerPage(`?${new URLSearchParams({ expires: String(expires), signature: String(signature) })}`),
      );
    else response.sendFile(videoKey(params.name), { root: ctx.files.root });
  },
  'GET /ops/training': ({ ctx, caller, query }) => listModules(ctx, caller.now, query),
  'POST /ops/videos': ({ ctx, file }) => storeVideo(ctx, file.path),
  'POST /ops/training': ({ ctx, caller, body }) => saveModule(ctx, caller.now, body),
  'PUT /ops/training/{id}': ({ ctx, caller, params, body }) => saveModule(ctx, caller.now, body, params.id),
  'DELETE /ops/training/{id}': ({ ctx, params }) => removeModule(ctx, params.id),
};
