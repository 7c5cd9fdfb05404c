import type {ReactNode} from 'react';
import {Screen} from '../layout/Screen';
import {ScreenFooter} from '../layout/ScreenFooter';
import {ScrollContent} from '../layout/ScrollContent';
import {StackHeader, StackHeaderExtension} from '../layout/StackHeader';
import {QueryPlaceholder, type QueryPlaceholderProps} from './QueryPlaceholder';

interface QueryScreenProps<Data> extends QueryPlaceholderProps<Data> {
  title: string;
  /** An `IconButton` at the end of the title bar. */
  action?: ReactNode;
  /** The content of the `StackHeaderExtension`. Like `footer`, it is shown only with data. */
  header?: ReactNode;
  footer?: ReactNode;
  children?: (data: Data) => ReactNode;
  onBack: () => void;
}

/** A pushed screen whose content comes from one query. */
export function QueryScreen<Data>({
  title,
  action,
  header,
  footer,
  children,
  onBack,
  ...placeholderProps
}: QueryScreenProps<Data>) {
  const {data, refetch} = placeholderProps.query;
  const hasData = data !== undefined;
  return (
    <Screen>
      <StackHeader title={title} action={action} onBack={onBack} />
      <ScrollContent
        onRefresh={refetch}
        header={
          hasData &&
          header && <StackHeaderExtension>{header}</StackHeaderExtension>
        }>
        {hasData ? (
          children?.(data)
        ) : (
          <QueryPlaceholder {...placeholderProps} />
        )}
      </ScrollContent>
      {hasData && footer && <ScreenFooter>{footer}</ScreenFooter>}
    </Screen>
  );
}
