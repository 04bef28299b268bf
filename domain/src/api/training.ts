import { z } from 'zod';
import { TOPICS } from '../rules/training';
import { id, ifVersion, nothing, pageOf, pageQuery, text, versioned } from '../schemas/fields';
import type { RouteTable } from './spec';

const question = z
  .object({
    q: text(300),
    options: z.array(text(200)).min(2, 'Give at least two options').max(6, 'Give at most six options'),
    answer: z.int().min(0),
  })
  .refine(({ options, answer }) => answer < options.length, {
    path: ['answer'],
    error: 'The answer must be one of the options',
  });

export const moduleEntry = z.object({
  title: text(120),
  topic: z.enum(TOPICS, 'Choose a topic'),
  video_id: z.string().regex(/^[\da-f-]{36}\.(mp4|webm)$/, 'Upload a video'),
  quiz: z.array(question).min(1, 'Add a question').max(30),
});
export type ModuleEntry = z.output<typeof moduleEntry>;

const moduleSchema = moduleEntry.extend({
  id,
  ...versioned,
  video_url: z.string().describe('A page that plays the video, without a token, for at least a day'),
});
export type TrainingModule = z.output<typeof moduleSchema>;

const progressSchema = z.object({ agent_id: id, module_id: id, percent: z.int(), passed: z.boolean() });
export type TrainingProgress = z.output<typeof progressSchema>;

const courseSchema = moduleSchema.extend({
  watched: z.boolean().describe('The video was played to its end'),
  progress: progressSchema.nullable(),
});
export type Course = z.output<typeof courseSchema>;

export const trainingRoutes = {
  'GET /training': {
    summary: "The modules, with the agent's progress",
    access: 'agent',
    shows: ['training'],
    query: pageQuery,
    reply: pageOf(courseSchema),
  },
  'GET /training/{id}': {
    summary: "A module, with the agent's progress",
    access: 'agent',
    shows: ['training'],
    reply: courseSchema,
  },
  'POST /training/{id}/progress': {
    summary: 'Post a quiz score; the best one stands',
    access: 'agent',
    body: z.object({ percent: z.int().min(0).max(100), ...ifVersion }),
    reply: progressSchema,
  },
  'PUT /training/{id}/watched': {
    summary: "Record that a module's video was played to its end",
    access: 'agent',
    reply: nothing,
  },
  'GET /videos/{name}': {
    summary: 'A training video, as video_url links to it',
    access: 'signed_link',
    query: z.object({
      view: z
        .enum(['page', 'script'])
        .optional()
        .describe("A web page that plays it, for webviews, or that page's script"),
    }),
    reply: 'raw',
  },
  'GET /ops/training': {
    summary: 'The training modules',
    access: 'staff',
    roles: ['dispatch'],
    shows: ['training'],
    query: pageQuery,
    reply: pageOf(moduleSchema),
  },
  'POST /ops/videos': {
    summary: 'Upload a training video',
    access: 'staff',
    roles: ['dispatch'],
    uploadMb: 200,
    reply: z.object({ video_id: z.string() }),
    status: 201,
  },
  'POST /ops/training': {
    summary: 'Create a training module',
    access: 'staff',
    roles: ['dispatch'],
    body: moduleEntry,
    reply: moduleSchema,
    status: 201,
  },
  'PUT /ops/training/{id}': {
    summary: 'Change a training module',
    access: 'staff',
    roles: ['dispatch'],
    body: moduleEntry.extend(ifVersion),
    reply: moduleSchema,
  },
  'DELETE /ops/training/{id}': {
    summary: 'Delete a training module',
    access: 'staff',
    roles: ['dispatch'],
    reply: nothing,
  },
} satisfies RouteTable;
