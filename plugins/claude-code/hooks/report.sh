#!/bin/sh
# Usage: report.sh TIMEOUT_SECONDS
# Sends the hook input on stdin to the Pennant server and prints its response. Any failure prints nothing and
# exits with 0, which leaves Claude Code to its own rules.

[ -z "$AGENT_LAUNCHED_BY_PENNANT" ] || exit 0
# `claude -p` and SDK programs have no dialog, so a forced prompt would deny their actions.
case $CLAUDE_CODE_ENTRYPOINT in sdk-*) exit 0 ;; esac

data_directory=${CLAUDE_PLUGIN_OPTION_DATA_DIRECTORY:-${PENNANT_DATA_DIRECTORY:-$HOME/.pennant}}
case $data_directory in "~/"*) data_directory=$HOME/${data_directory#"~/"} ;; esac
# The socket is addressed relative to its directory, because a socket path is limited to about 100 bytes.
cd "$data_directory" >/dev/null 2>&1 && [ -S hooks.sock ] || exit 0

curl --disable --silent --fail --noproxy '*' --max-time "$1" --unix-socket hooks.sock \
  --header 'Expect:' --header "Agent-Pid: $PPID" --header "Tmux: $TMUX" --header "Tmux-Pane: $TMUX_PANE" \
  --data-binary @- http://localhost/ 2>/dev/null
exit 0
