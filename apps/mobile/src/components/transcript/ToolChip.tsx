import type { ToolKind } from '@pennant/shared';
import type { LucideIcon } from 'lucide-react-native';
import Ban from 'lucide-react-native/icons/ban';
import Bot from 'lucide-react-native/icons/bot';
import Check from 'lucide-react-native/icons/check';
import ClipboardList from 'lucide-react-native/icons/clipboard-list';
import FileSearch from 'lucide-react-native/icons/file-search';
import Flag from 'lucide-react-native/icons/flag';
import Globe from 'lucide-react-native/icons/globe';
import Hand from 'lucide-react-native/icons/hand';
import ListChecks from 'lucide-react-native/icons/list-checks';
import MessageSquare from 'lucide-react-native/icons/message-square';
import Minus from 'lucide-react-native/icons/minus';
import NotebookText from 'lucide-react-native/icons/notebook-text';
import Pencil from 'lucide-react-native/icons/pencil';
import Search from 'lucide-react-native/icons/search';
import Terminal from 'lucide-react-native/icons/terminal';
import UserCheck from 'lucide-react-native/icons/user-check';
import Wrench from 'lucide-react-native/icons/wrench';
import X from 'lucide-react-native/icons/x';
import { useContext, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { formatDuration } from '../../locales/format';
import { getBaseName } from '../../services/path-name';
import { sumLineCounts } from '../diff/diff-rows';
import { LineCounts } from '../diff/LineCounts';
import { Icon } from '../ui/Icon';
import { Spinner } from '../ui/Spinner';
import { Text } from '../ui/Text';
import { ExpandableChip } from './ExpandableChip';
import { getTargetKind, getToolLabel, getToolTarget } from './tool-labels';
import { getToolDurationMs, getToolStatus } from './tool-status';
import { ToolCallDetails } from './ToolCallDetails';
import { ToolActivityContext } from './transcript-context';
import type { ToolRow } from './transcript-rows';

const MIN_SHOWN_DURATION_MS = 1000;

const ICON_BY_TOOL_KIND: Record<ToolKind, LucideIcon> = {
  read: FileSearch,
  search: Search,
  edit: Pencil,
  shell: Terminal,
  web: Globe,
  subagent: Bot,
  todo: ListChecks,
  question: MessageSquare,
  plan: ClipboardList,
  note: NotebookText,
  finding: Flag,
  other: Wrench,
};

const ICON_PROPS_BY_STATUS = {
  waiting: { icon: Hand, color: 'warningText' },
  succeeded: { icon: Check, color: 'success' },
  failed: { icon: X, color: 'danger' },
  denied: { icon: Ban, color: 'danger' },
  unfinished: { icon: Minus, color: 'textTertiary' },
} as const;

function ToolSummary({ toolCalls }: Pick<ToolRow, 'toolCalls'>) {
  const { t } = useTranslation('transcript');
  const status = getToolStatus(toolCalls, useContext(ToolActivityContext));
  const { toolKind, diffs = [] } = toolCalls[0].call.payload;
  const isTimed = toolKind === 'shell' || toolKind === 'subagent';
  const isApprovedByUser = toolCalls.some(
    ({ decision, result }) =>
      decision?.payload?.code === 'permission_approved' || result?.payload.allowedBy === 'user',
  );
  const durationMs = isTimed ? (getToolDurationMs(toolCalls[0]) ?? 0) : 0;

  return (
    <>
      {diffs.length > 0 && status !== 'denied' && <LineCounts {...sumLineCounts(diffs)} />}
      {durationMs >= MIN_SHOWN_DURATION_MS && (
        <Text variant="secondary" color="textTertiary">
          {formatDuration(durationMs)}
        </Text>
      )}
      {isApprovedByUser && (
        <View role="img" aria-label={t('tool.allowedBy.user')}>
          <Icon icon={UserCheck} size={16} color="primary" />
        </View>
      )}
      {(isTimed || status !== 'succeeded') && (
        <View role="img" aria-label={t(`tool.status.${status}`)}>
          {status === 'running' ? (
            <Spinner size={14} />
          ) : (
            <Icon size={16} {...ICON_PROPS_BY_STATUS[status]} />
          )}
        </View>
      )}
    </>
  );
}

/** `children` are the rows of a subagent, or the single reads of a merged chip. */
export function ToolChip({ row, children }: { row: ToolRow; children?: ReactNode }) {
  const { t } = useTranslation('transcript');
  const { toolCalls } = row;
  const { call } = toolCalls[0];
  const { payload } = call;
  const isMerged = toolCalls.length > 1;

  return (
    <ExpandableChip
      rowKey={row.key}
      icon={ICON_BY_TOOL_KIND[payload.toolKind]}
      label={isMerged ? t('tool.readFiles', { count: toolCalls.length }) : getToolLabel(call)}
      target={
        isMerged
          ? toolCalls.map((toolCall) => getBaseName(toolCall.call.payload.target)).join(', ')
          : getToolTarget(call)
      }
      targetKind={isMerged ? 'code' : getTargetKind(payload.toolKind)}
      trailing={<ToolSummary toolCalls={toolCalls} />}
    >
      {isMerged ? children : <ToolCallDetails row={row}>{children}</ToolCallDetails>}
    </ExpandableChip>
  );
}
