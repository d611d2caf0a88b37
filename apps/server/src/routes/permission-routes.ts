import type { Services } from '../create-services';
import { defineRoute, type Route } from '../http/route';

export function createPermissionRoutes(services: Services): Route[] {
  const { permissions, questions, autonomy, allowRules, evaluator, repoCatalog } = services;
  return [
    defineRoute('getPermission', ({ params }) => permissions.getPermission(params.id)),
    defineRoute('decidePermission', ({ params, body }) => permissions.decidePermission(params.id, body)),
    defineRoute('answerQuestion', ({ params, body }) => questions.answerQuestion(params.id, body.answer)),
    defineRoute('getAutonomy', () => autonomy.getPolicy()),
    defineRoute('saveAutonomy', ({ body }) => autonomy.savePolicy(body)),
    defineRoute('checkCommand', async ({ body }) =>
      evaluator.checkCommand(body.command, (await repoCatalog.getRepo(body.repo)).path),
    ),
    defineRoute('listAllowRules', () => allowRules.listRules()),
    defineRoute('deleteAllowRule', ({ params }) => allowRules.deleteRule(params.id)),
  ];
}
