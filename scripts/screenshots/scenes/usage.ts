import {
  changeResponse,
  connectServers,
  createRequestScenes,
  enterDemo,
  press,
  type Scenes,
  scrollToEnd,
} from '../steps';
import { LONG_NAME } from './long-content';

const openUsage = press('Usage');

export const USAGE_SCENES: Scenes = {
  usage: [enterDemo, openUsage],
  'usage-tokens': [enterDemo, press('Usage', '90 d', 'Tokens', 'Repo'), scrollToEnd],
  'usage-week': [connectServers, press('Usage', '7 d', 'Machine')],
  'usage-empty': [
    changeResponse('getUsage', (report) => ({ ...report, records: [] })),
    connectServers,
    openUsage,
  ],
  ...createRequestScenes('usage', 'getUsage', [openUsage]),
  'usage-long': [
    changeResponse('getUsage', (report) => ({
      ...report,
      records: report.records.map((record) => ({
        ...record,
        model: `${record.model}-${LONG_NAME}`,
        costUsd: record.costUsd * 100,
      })),
    })),
    connectServers,
    openUsage,
  ],
};
