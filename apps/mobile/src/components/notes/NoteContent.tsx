import { type BrainNote, getTitleKey, type NoteReference, replaceNoteLinks } from '@pennant/shared';
import { useTranslation } from 'react-i18next';

import { ListGroup } from '../ui/ListGroup';
import { ListRow } from '../ui/ListRow';
import { Markdown } from '../ui/Markdown';
import { Section } from '../ui/Section';
import { Text } from '../ui/Text';

const MAX_LISTED_LINK_COUNT = 100;

interface NoteContentProps {
  note: BrainNote;
  onOpenNote: (noteId: string) => void;
}

/** A link to a note that is not written yet stays plain text. */
function convertLinksToMarkdown({ body, linkedNotes }: BrainNote): string {
  const noteIdsByTitleKey = new Map(linkedNotes.map(({ id, title }) => [getTitleKey(title), id]));
  return replaceNoteLinks(body, (titleKey, label) => {
    const noteId = noteIdsByTitleKey.get(titleKey);
    return noteId === undefined ? label : `[${label}](note:${encodeURIComponent(noteId)})`;
  });
}

export function NoteContent({ note, onOpenNote }: NoteContentProps) {
  const { t } = useTranslation('notes');

  function openLinkTarget(target: string): void {
    // The body can hold a `note:` link that the agent wrote itself, to an id that is not a link of this note.
    const linkedNote = note.linkedNotes.find(({ id }) => encodeURIComponent(id) === target);
    if (linkedNote) {
      onOpenNote(linkedNote.id);
    }
  }

  function renderLinks(label: string, references: NoteReference[]) {
    const hiddenCount = references.length - MAX_LISTED_LINK_COUNT;
    return (
      references.length > 0 && (
        <Section
          label={label}
          hint={hiddenCount > 0 ? t('note.moreLinks', { count: hiddenCount }) : undefined}
        >
          <ListGroup>
            {references.slice(0, MAX_LISTED_LINK_COUNT).map(({ id, title, project }) => (
              <ListRow
                key={id}
                title={title}
                value={project === note.project ? undefined : project}
                hasChevron
                onPress={() => onOpenNote(id)}
              />
            ))}
          </ListGroup>
        </Section>
      )
    );
  }

  return (
    <>
      <Text role="heading" variant="headline" selectable>
        {note.title}
      </Text>
      <Markdown markdown={convertLinksToMarkdown(note)} onNoteLinkPress={openLinkTarget} />
      {renderLinks(t('note.links'), note.linkedNotes)}
      {renderLinks(t('note.backlinks'), note.backlinks)}
    </>
  );
}
