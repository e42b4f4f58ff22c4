import { EMPTY_SEARCH_FILTERS, type SearchFilters } from '@engawa/core';
import { deleteApp, initializeApp } from 'firebase/app';
import { connectFirestoreEmulator, getFirestore } from 'firebase/firestore';
import type { ServerContext } from '../../../functions/src/runtime/ServerContext';
import { type CompanyCursor, fetchCompanyPage } from '../../../mobile/src/data/search/fetchCompanyPage';
import { generateId } from '../../support/builders';
import { TEST_BACKEND } from '../../support/testBackend';

/** Runs the app's own search query, as a guest, on the project of `context`. */
export function createSearchClient(context: ServerContext) {
  const app = initializeApp({ projectId: context.firebaseApp.options.projectId }, generateId('app'));
  const firestore = getFirestore(app);
  connectFirestoreEmulator(firestore, TEST_BACKEND.host, TEST_BACKEND.ports.firestore);

  function fetchPage(filters: Partial<SearchFilters>, cursor: CompanyCursor | null = null) {
    return fetchCompanyPage(firestore, { ...EMPTY_SEARCH_FILTERS, ...filters }, cursor, context.getNow());
  }

  async function fetchAllPages(filters: Partial<SearchFilters>) {
    let page = await fetchPage(filters);
    const companies = [...page.items];
    while (page.nextCursor) {
      page = await fetchPage(filters, page.nextCursor);
      companies.push(...page.items);
    }
    return companies;
  }

  return { fetchPage, fetchAllPages, close: () => deleteApp(app) };
}
