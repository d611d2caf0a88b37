import type { Services } from '../create-services';
import { defineRoute, type Route, SerializedJson } from '../http/route';

export function createSessionRoutes(services: Services): Route[] {
  const { views, sessions, launcher, controls, archiver, schedules, models, rateLimits } = services;

  /** Responds with the session as it is after the change. */
  async function getSessionAfter(sessionId: string, change: unknown) {
    await change;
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
      { status: 201, isIdempotent: true },
    ),
    defineRoute('updateSession', ({ params: { id }, body }) =>
      getSessionAfter(id, controls.updateSession(id, body)),
    ),
    defineRoute('setSessionGate', ({ params: { id }, body }) =>
      getSessionAfter(id, controls.setGate(id, body.enabled)),
    ),
    defineRoute('stopSession', ({ params: { id } }) => getSessionAfter(id, controls.stopSession(id))),
    defineRoute('interruptSession', ({ params: { id } }) =>
      getSessionAfter(id, controls.interruptSession(id)),
    ),
    defineRoute('markSessionRead', ({ params: { id } }) => getSessionAfter(id, sessions.markSessionRead(id))),
    defineRoute('archiveSession', ({ params: { id }, body }) =>
      getSessionAfter(id, archiver.archiveSession(id, body?.ignoredFiles)),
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
