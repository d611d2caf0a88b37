import { defineRoute, type Route } from '../http/route';
import type { ResultServices } from '../services/results/create-result-services';

export function createResultRoutes({ results }: ResultServices): Route[] {
  return [
    defineRoute('getResult', ({ params }) => results.getResult(params.id)),
    defineRoute('getFileDiff', ({ params, query }) => results.getFileDiff(params.id, query.path)),
    defineRoute('commitChanges', ({ params, body }) => results.commitChanges(params.id, body.message)),
    defineRoute('pushBranch', ({ params }) => results.pushBranch(params.id)),
    defineRoute('openPullRequest', ({ params }) => results.openPullRequest(params.id)),
  ];
}
