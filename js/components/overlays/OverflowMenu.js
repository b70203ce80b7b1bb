import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {IconButton} from '../basics/IconButton';
import {CardList} from '../layout/Card';
import {ListRow} from '../lists/ListRow';
import {BottomSheet} from './BottomSheet';

/** A header button that lists secondary and destructive actions in a sheet. Falsy items are omitted. */
export function OverflowMenu({items, label}) {
  const {t} = useTranslation('common');
  const [isOpen, setIsOpen] = useState(false);
  const visibleItems = items.filter(Boolean);
  const title = label ?? t('actions.more');

  function handleItemPress(item) {
    setIsOpen(false);
    item.onPress();
  }

  if (visibleItems.length === 0) {
    return null;
  }
  return (
    <>
      <IconButton icon="dots-horizontal" label={title} onPress={() => setIsOpen(true)} />
      <BottomSheet isVisible={isOpen} onClose={() => setIsOpen(false)} title={title}>
        <CardList role="menu">
          {visibleItems.map((item) => (
            <ListRow
              key={item.label}
              role="menuitem"
              title={item.label}
              icon={item.icon}
              isDestructive={item.isDestructive}
              hasChevron={false}
              onPress={() => handleItemPress(item)}
            />
          ))}
        </CardList>
      </BottomSheet>
    </>
  );
}
