import type { Services } from '../create-services';
import { defineRoute, type Route, SerializedJson } from '../http/route';

export function createSessionRoutes(services: Services): Route[] {
  const { views, sessions, launcher, controls, archiver, schedules, models, rateLimits } = services;

  /** Runs `changeSession`, and responds with the session as it is afterwards. */
  async function applyChange(sessionId: string, changeSession: (sessionId: string) => unknown) {
    await changeSession(sessionId);
    return views.getSession(sessionId);
  }

  return [
    defineRoute('listSessions', () => new SerializedJson(views.getListJson()), {
      getVersion: () => views.getVersion(),
    }),
    defineRoute('searchSessions', ({ query }) => views.getSessions(sessions.searchSessionIds(query.q))),
    defineRoute('getSession', ({ params }) => views.getSession(params.id)),
    defineRoute(
      'launchSession',
      ({ body, requestId }) =>
        body.runAt
          ? schedules.createSchedule({ ...body, runAt: body.runAt }, requestId)
          : launcher.launchSession(body, { launchSource: 'app', sessionId: requestId }),
      { isIdempotent: true },
    ),
    defineRoute('updateSession', ({ params, body }) =>
      applyChange(params.id, (id) => controls.updateSession(id, body)),
    ),
    defineRoute('setSessionGate', ({ params, body }) =>
      applyChange(params.id, (id) => controls.setGate(id, body.enabled)),
    ),
    defineRoute('stopSession', ({ params }) => applyChange(params.id, (id) => controls.stopSession(id))),
    defineRoute('interruptSession', ({ params }) =>
      applyChange(params.id, (id) => controls.interruptSession(id)),
    ),
    defineRoute('markSessionRead', ({ params }) =>
      applyChange(params.id, (id) => sessions.markSessionRead(id)),
    ),
    defineRoute('archiveSession', ({ params, body }) =>
      applyChange(params.id, (id) => archiver.archiveSession(id, body?.ignoredFiles)),
    ),
    defineRoute('releaseSession', async ({ params }) => ({
      resumeCommand: await controls.releaseSession(params.id),
    })),
    defineRoute('listSlashCommands', ({ params }) =>
      sessions.listSlashCommands(sessions.getRow(params.id).id),
    ),
    defineRoute('listRecentPrompts', () => sessions.listRecentPrompts()),
    defineRoute('listModels', () => models.listModels()),
    defineRoute('listRateLimits', () => rateLimits.listRateLimits()),
  ];
}
