import {useState} from 'react';
import {useTranslation} from 'react-i18next';

import {Button, CardList, ListRow, Section} from '../../components';

const COLLAPSED_ROW_COUNT = 6;

/**
 * A section of a device's entries with an Add row. A list that is long when the form opens starts collapsed.
 * describeEntry returns an entry's ListRow props, and must give each entry a distinct title.
 */
export function EntryList({title, footnote, entries, describeEntry, onEdit, addLabel, onAdd, canAdd}) {
  const {t} = useTranslation('catalog');
  const [isCollapsed, setIsCollapsed] = useState(entries.length > COLLAPSED_ROW_COUNT + 1);
  const visibleEntries = isCollapsed ? entries.slice(0, COLLAPSED_ROW_COUNT) : entries;

  function addEntry() {
    setIsCollapsed(false);
    onAdd();
  }

  return (
    <Section
      title={title}
      footnote={footnote}
      actionLabel={visibleEntries.length < entries.length ? t('form.showAll', {count: entries.length}) : undefined}
      onAction={() => setIsCollapsed(false)}>
      <CardList>
        {visibleEntries.map((entry) => {
          const rowProps = describeEntry(entry);
          return <ListRow key={rowProps.title} onPress={() => onEdit(entry)} {...rowProps} />;
        })}
        {canAdd && <Button label={addLabel} icon="plus" variant="text" onPress={addEntry} />}
      </CardList>
    </Section>
  );
}
