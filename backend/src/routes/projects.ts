import type { projectRoutes } from '@rel/domain/api/projects';
import {
  addPicture,
  browseProjects,
  confirmPrices,
  createProject,
  describeRegister,
  editProject,
  importRegister,
  importSheet,
  listFacets,
  listProjectsForStaff,
  mapProjects,
  orderPhotos,
  PROJECT_FOLDER,
  removeProjectFile,
  setBrochure,
  setProjectSaved,
  showProjectToAgent,
  showProjectToStaff,
  unverifyProject,
  verifyProject,
  verifyProjects,
} from '../services/projects';
import type { Handlers } from './handlers';

export const projectHandlers: Handlers<typeof projectRoutes> = {
  'GET /projects': ({ ctx, caller, query }) => browseProjects(ctx, caller.agent_id, query),
  'GET /projects/map': ({ ctx, caller, query }) => mapProjects(ctx, caller.agent_id, query),
  'GET /projects/facets': ({ ctx, caller }) => listFacets(ctx, caller.agent_id),
  'GET /projects/{id}': ({ ctx, caller, params }) => showProjectToAgent(ctx, caller.agent_id, params.id),
  'PUT /projects/{id}/saved': ({ ctx, caller, params }) =>
    setProjectSaved(ctx, caller.agent_id, params.id, true),
  'DELETE /projects/{id}/saved': ({ ctx, caller, params }) =>
    setProjectSaved(ctx, caller.agent_id, params.id, false),
  'GET /project-files/{name}': ({ ctx, params, response }) => {
    response.sendFile(params.name, {
      root: ctx.files.path(PROJECT_FOLDER),
      headers: {
        'Cache-Control': 'public, max-age=31536000, immutable',
        'Cross-Origin-Resource-Policy': 'cross-origin',
      },
    });
  },
  'GET /ops/projects': ({ ctx, query }) => listProjectsForStaff(ctx, query),
  'POST /ops/projects': ({ ctx, body }) => createProject(ctx, body),
  'GET /ops/projects/{id}': ({ ctx, params }) => showProjectToStaff(ctx, params.id),
  'PATCH /ops/projects/{id}': ({ ctx, caller, params, body }) =>
    editProject(ctx, params.id, caller.staff.id, body),
  'POST /ops/projects/{id}/verify': ({ ctx, caller, params, body }) =>
    verifyProject(ctx, params.id, { ...body, staff_id: caller.staff.id }),
  'POST /ops/projects/verify': ({ ctx, caller, body }) =>
    verifyProjects(ctx, body.project_ids, { ...body, staff_id: caller.staff.id }),
  'POST /ops/projects/{id}/confirm-prices': ({ ctx, params, body }) =>
    confirmPrices(ctx, params.id, body.version),
  'POST /ops/projects/{id}/unverify': ({ ctx, caller, params, body }) =>
    unverifyProject(ctx, params.id, { ...body, staff_id: caller.staff.id }),
  'POST /ops/projects/{id}/pictures': ({ ctx, params, query, file }) =>
    addPicture(ctx, params.id, file.path, query.floor_plan),
  'PUT /ops/projects/{id}/photo-order': ({ ctx, params, body }) => orderPhotos(ctx, params.id, body.photos),
  'PUT /ops/projects/{id}/brochure': ({ ctx, params, file }) => setBrochure(ctx, params.id, file.path),
  'DELETE /ops/projects/{id}/files/{name}': ({ ctx, params }) =>
    removeProjectFile(ctx, params.id, params.name),
  'POST /ops/projects/import': ({ ctx, caller, query, file }) =>
    importSheet(ctx, file.path, { ...query, staff_id: caller.staff.id }),
  'GET /ops/register': ({ ctx }) => describeRegister(ctx),
  'POST /ops/register/import': ({ ctx, caller, query, file }) =>
    importRegister(ctx, file.path, { ...query, staff_id: caller.staff.id }),
};
