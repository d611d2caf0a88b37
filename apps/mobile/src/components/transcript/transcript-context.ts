import { createContext, useContext, useState } from 'react';

interface TranscriptContextValue {
  serverId: string;
  /** Held by the list, because a row that scrolls out of view loses its state. */
  expandedRowKeys: Set<string>;
  onExpand: () => void;
}

export const TranscriptContext = createContext<TranscriptContextValue | null>(null);

export interface ToolActivity {
  /** A call without a result is still running only when its `seq` is above this. */
  runningAfterSeq: number;
  waitingToolCallIds: readonly (string | null)[];
}

/** Separate from TranscriptContext, so that a change renders only the status icons. */
export const ToolActivityContext = createContext<ToolActivity>({
  runningAfterSeq: Infinity,
  waitingToolCallIds: [],
});

export function useTranscriptContext(): TranscriptContextValue {
  const context = useContext(TranscriptContext);
  if (!context) {
    throw new Error('useTranscriptContext requires a TranscriptContext provider');
  }
  return context;
}

export function useRowExpansion(rowKey: string): [isExpanded: boolean, toggleExpansion: () => void] {
  const { expandedRowKeys, onExpand } = useTranscriptContext();
  const [isExpanded, setIsExpanded] = useState(expandedRowKeys.has(rowKey));

  function toggleExpansion() {
    if (isExpanded) {
      expandedRowKeys.delete(rowKey);
    } else {
      expandedRowKeys.add(rowKey);
      onExpand();
    }
    setIsExpanded(!isExpanded);
  }

  return [isExpanded, toggleExpansion];
}
