import { MAX_TEXT_LENGTH, type Repo } from '@pennant/shared';
import FlaskConical from 'lucide-react-native/icons/flask-conical';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useServerMutation } from '../../hooks/use-server-mutation';
import { useServerQuery } from '../../hooks/use-server-query';
import { formatCount } from '../../locales/format';
import { getErrorMessage } from '../../services/error-message';
import { QueryContent } from '../layout/QueryContent';
import { Banner } from '../ui/Banner';
import { Button } from '../ui/Button';
import { ListGroup } from '../ui/ListGroup';
import { ListRow } from '../ui/ListRow';
import { SelectField } from '../ui/SelectField';
import { Sheet } from '../ui/Sheet';
import { TextField } from '../ui/TextField';
import { OutcomeChip } from './OutcomeChip';

interface CommandCheckFormProps {
  serverId: string;
  repos: Repo[];
  command: string;
  onCommandChange: (command: string) => void;
}

function CommandCheckForm({ serverId, repos, command, onCommandChange }: CommandCheckFormProps) {
  const { t } = useTranslation('autonomy');
  const [repo, setRepo] = useState(repos[0]?.path);
  const checkCommand = useServerMutation(serverId, 'checkCommand');

  if (repo === undefined) {
    return <Banner tone="info" message={t('check.noRepos')} />;
  }
  const isTooLong = command.length > MAX_TEXT_LENGTH;
  const canSubmit = command.trim() !== '' && !isTooLong;
  const submitCommand = () => canSubmit && checkCommand.mutate({ body: { command, repo } });
  const checkedInput = checkCommand.variables?.body;
  const result =
    checkedInput?.command === command && checkedInput.repo === repo ? checkCommand.data : undefined;

  return (
    <>
      <SelectField
        label={t('check.repo')}
        placeholder={t('check.repoPlaceholder')}
        options={repos.map(({ path, name }) => ({ value: path, label: name, description: path }))}
        value={repo}
        onChange={setRepo}
      />
      <TextField
        isCode
        label={t('check.command')}
        placeholder={t('check.placeholder')}
        hint={t('check.hint')}
        error={isTooLong ? t('check.tooLong', { maximum: formatCount(MAX_TEXT_LENGTH) }) : undefined}
        returnKeyType="go"
        value={command}
        onChangeText={onCommandChange}
        onSubmitEditing={submitCommand}
      />
      {checkCommand.error && <Banner tone="danger" message={getErrorMessage(checkCommand.error)} />}
      {result && (
        <ListGroup>
          <ListRow
            title={t(`category.${result.category}`)}
            titleVariant="bodyStrong"
            subtitle={result.description}
            value={<OutcomeChip approvalReason={result.approvalReason} />}
          />
        </ListGroup>
      )}
      <Button
        label={t('check.submit')}
        disabled={!canSubmit}
        isPending={checkCommand.isPending}
        onPress={submitCommand}
      />
    </>
  );
}

/** Holds the command, so that it is still there when the sheet opens again. */
export function CommandCheckRow({ serverId }: { serverId: string }) {
  const { t } = useTranslation('autonomy');
  const [isOpen, setIsOpen] = useState(false);
  const [command, setCommand] = useState('');
  const reposQuery = useServerQuery(serverId, 'listRepos', {}, { enabled: isOpen });

  return (
    <>
      <ListRow
        hasChevron
        icon={FlaskConical}
        title={t('check.title')}
        subtitle={t('check.subtitle')}
        onPress={() => setIsOpen(true)}
      />
      <Sheet isOpen={isOpen} title={t('check.title')} onClose={() => setIsOpen(false)}>
        <QueryContent isInline query={reposQuery}>
          {(repos) => (
            <CommandCheckForm
              serverId={serverId}
              repos={repos}
              command={command}
              onCommandChange={setCommand}
            />
          )}
        </QueryContent>
      </Sheet>
    </>
  );
}
