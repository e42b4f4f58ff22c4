import { type BookmarkTarget, getErrorReason } from '@engawa/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ListGroup } from '../../components/ListGroup';
import { ListRow } from '../../components/ListRow';
import { useErrorMessage } from '../../i18n/useErrorMessage';
import { BookmarkButton } from './BookmarkButton';

/** A bookmark whose company or posting is missing or failed to load. It can still be removed. */
export function UnavailableBookmark({ error, ...target }: BookmarkTarget & { error: unknown }): ReactElement {
  const { t } = useTranslation();
  const getErrorMessage = useErrorMessage();
  const title =
    getErrorReason(error) === 'not_found'
      ? t(`search.bookmarks.unavailable.${target.kind}`)
      : getErrorMessage(error);
  return (
    <ListGroup>
      <ListRow title={title} trailing={<BookmarkButton {...target} variant="card" name={title} />} />
    </ListGroup>
  );
}
