import {
  changeResponse,
  connectServers,
  createRequestScenes,
  enterDemo,
  press,
  type Scenes,
  scrollToEnd,
  switchToTablet,
} from '../steps';
import { LONG_PATH, LONG_TITLE } from './long-content';

const openResult = press('Add partial refunds', 'View result');

export const RESULT_SCENES: Scenes = {
  result: [enterDemo, openResult],
  'result-split': [switchToTablet, enterDemo, openResult],
  'result-diff': [enterDemo, openResult, press('src/refund.ts'), scrollToEnd],
  'result-grade': [enterDemo, openResult, press('Grade')],
  'result-commit': [enterDemo, openResult, press('Commit')],
  'result-menu': [enterDemo, openResult, press('More actions')],
  ...createRequestScenes('result', 'getResult', [openResult]),
  'result-empty': [
    changeResponse('getResult', (result) => ({
      ...result,
      files: [],
      findings: [],
      skippedRequests: [],
      grade: undefined,
      testEvidence: null,
      worktreeState: null,
    })),
    connectServers,
    openResult,
  ],
  'result-long': [
    changeResponse('getResult', (result) => ({
      ...result,
      grade: 'F',
      testEvidence: result.testEvidence && { ...result.testEvidence, outcome: 'failed' as const },
      files: result.files.map((file) => ({
        ...file,
        path: `${file.path}/${LONG_PATH}`,
        added: 12_345,
        removed: 6789,
      })),
      findings: result.findings.map((finding) => ({
        ...finding,
        severity: 'error' as const,
        text: LONG_TITLE,
        file: LONG_PATH,
      })),
    })),
    connectServers,
    openResult,
  ],
};
