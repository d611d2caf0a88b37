import { defineRoute, type Route } from '../http/route';
import type { GitServices } from '../services/git/create-git-services';

export function createRepoRoutes({ repoCatalog, repoSettings }: GitServices): Route[] {
  const resolveRepoPath = async (path: string) => (await repoCatalog.getRepo(path)).path;
  return [
    defineRoute('listRepos', () => repoCatalog.listRepos()),
    defineRoute('listBranches', ({ query }) => repoCatalog.listBranches(query.repo)),
    defineRoute('getRepoSettings', async ({ query }) =>
      repoSettings.getSettings(await resolveRepoPath(query.repo)),
    ),
    defineRoute('saveRepoSettings', async ({ body }) =>
      repoSettings.saveSettings({ ...body, repo: await resolveRepoPath(body.repo) }),
    ),
  ];
}
