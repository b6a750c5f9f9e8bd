import { ListCell, SectionTitle } from '@gaugewalk/ui';
import type { ReactElement, ReactNode } from 'react';

import { SECTION_TITLE_HEIGHT, VirtualList } from './virtual-list';

export interface Section<Row> {
  title: string;
  rows: Row[];
}

type ListItem<Row> =
  | { type: 'title'; key: string; title: string }
  | { type: 'row'; key: string; row: Row; isFirst: boolean; isLast: boolean };

function flattenSections<Row extends { key: string }>(sections: Section<Row>[]): ListItem<Row>[] {
  return sections.flatMap(({ title, rows }): ListItem<Row>[] => {
    if (!rows[0]) return [];
    const rowItems = rows.map((row, index) => ({
      type: 'row' as const,
      key: row.key,
      row,
      isFirst: index === 0,
      isLast: index === rows.length - 1,
    }));
    return [{ type: 'title', key: `title:${rows[0].key}`, title }, ...rowItems];
  });
}

interface SectionListProps<Row> {
  header: ReactElement;
  footer?: ReactElement;
  /** A section without rows is left out. Each `key` is unique in the whole list. */
  sections: Section<Row>[];
  renderRow(row: Row): ReactNode;
}

/** A virtualized list of titled groups of rows. */
export function SectionList<Row extends { key: string }>({
  header,
  footer,
  sections,
  renderRow,
}: SectionListProps<Row>): ReactNode {
  return (
    <VirtualList
      data={flattenSections(sections)}
      extraData={renderRow}
      estimatedItemSize={SECTION_TITLE_HEIGHT}
      getItemType={(item) => item.type}
      keyExtractor={(item) => item.key}
      ListHeaderComponent={header}
      ListFooterComponent={footer}
      renderItem={({ item }) =>
        item.type === 'title' ? (
          <SectionTitle title={item.title} className="pt-5 pb-3" />
        ) : (
          <ListCell isFirst={item.isFirst} isLast={item.isLast}>
            {renderRow(item.row)}
          </ListCell>
        )
      }
    />
  );
}
