import {useMemo} from 'react';
import {ActivityIndicator, SectionList, View} from 'react-native';
import {createStyles, useTheme} from '../../theme/theme';
import {layoutStyles, Stack} from '../layout/Containers';
import {useBodyLayout} from '../layout/ScreenFrame';
import {SectionHeader} from '../layout/Section';
import {useRefreshControl} from '../layout/useRefreshControl';

function getItemId(item) {
  return item.id;
}

function renderSectionHeader({section}) {
  return section.title ? <SectionHeader title={section.title} /> : null;
}

/** A virtualized list that draws each section as a card. Sections without data are omitted. */
export function GroupedList({
  sections,
  renderItem,
  keyExtractor = getItemId,
  onRefresh,
  isLoadingMore = false,
  header,
  footer,
  empty,
  ...listProps
}) {
  const styles = useStyles();
  const {colors} = useTheme();
  const {bottomPadding} = useBodyLayout();
  const refreshControl = useRefreshControl(onRefresh);
  const populatedSections = useMemo(() => sections.filter((section) => section.data.length > 0), [sections]);

  function renderCell(info) {
    const isLast = info.index === info.section.data.length - 1;
    return (
      <View style={[styles.cell, info.index === 0 && styles.firstCell, isLast && styles.lastCell]}>
        {renderItem(info)}
      </View>
    );
  }

  return (
    <SectionList
      sections={populatedSections}
      keyExtractor={keyExtractor}
      renderItem={renderCell}
      renderSectionHeader={renderSectionHeader}
      ListHeaderComponent={header ? <Stack style={styles.header}>{header}</Stack> : null}
      ListEmptyComponent={empty ? <View style={layoutStyles.grow}>{empty}</View> : null}
      ListFooterComponent={isLoadingMore ? <ActivityIndicator color={colors.primary} /> : footer || null}
      refreshControl={refreshControl}
      stickySectionHeadersEnabled={false}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      initialNumToRender={14}
      onEndReachedThreshold={1.5}
      style={layoutStyles.fill}
      contentContainerStyle={[layoutStyles.content, layoutStyles.grow, {paddingBottom: bottomPadding}]}
      {...listProps}
    />
  );
}

const useStyles = createStyles(({colors, radii}) => ({
  header: {paddingBottom: 12},
  cell: {
    backgroundColor: colors.surface,
    borderColor: colors.border,
    borderWidth: 1,
    borderTopWidth: 0,
    overflow: 'hidden',
  },
  firstCell: {borderTopWidth: 1, borderTopLeftRadius: radii.card, borderTopRightRadius: radii.card},
  lastCell: {borderBottomLeftRadius: radii.card, borderBottomRightRadius: radii.card, marginBottom: 12},
}));
