import {Children, Fragment, isValidElement, type ReactNode} from 'react';
import {StyleSheet} from 'react-native';
import {Divider} from 'react-native-paper';
import {Card} from '../common/Card';

/** The horizontal offset of the text in a `ListRow` with an icon. */
export const ROW_TEXT_OFFSET = 62;

interface ListGroupProps {
  children: ReactNode;
  /** Content above the first row, without a divider. */
  header?: ReactNode;
  dividerInset?: number;
}

/** A card of rows with a divider between each pair. */
export function ListGroup({
  children,
  header,
  dividerInset = ROW_TEXT_OFFSET,
}: ListGroupProps) {
  const rows = Children.toArray(children).filter(isValidElement);
  return (
    <Card style={styles.group}>
      {header}
      {rows.map((row, index) => (
        <Fragment key={row.key}>
          {index > 0 && <Divider style={{marginStart: dividerInset}} />}
          {row}
        </Fragment>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  group: {padding: 0, overflow: 'hidden'},
});
