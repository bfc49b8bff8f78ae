import { useIsFocused, useLocalSearchParams } from 'expo-router';
import { type ReactElement, type ReactNode, use, useEffect, useState } from 'react';

import type { EntityKind, RowOf } from '../../data/entities';
import { type QueryState, useLiveQuery } from '../../data/hooks';
import { createRowQuery } from '../../data/repositories/records';
import { goBack, Header, Screen } from '../../ui';
import { CurrentPetContext, usePets } from './contexts';
import { NotFoundScreen, QueryFallback } from './states';

interface LoaderProps<Kind extends EntityKind, Value> {
  kind: Kind;
  children(record: Value): ReactNode;
}

function PendingScreen({ query }: { query: QueryState<unknown> }): ReactElement {
  return (
    <Screen header={<Header />} scrolls={false}>
      <QueryFallback queries={[query]} heights={[120, 104, 160]} />
    </Screen>
  );
}

/** A link can open the record of a pet other than the selected one; below this, that pet is the current one. */
function OwnerProvider({
  row,
  children,
}: {
  row: { id: string; petId?: string };
  children: ReactNode;
}): ReactElement {
  // Null after the last pet is deleted, until its form has closed.
  const selectedPet = use(CurrentPetContext);
  const owner = usePets().find((pet) => pet.id === (row.petId ?? row.id));
  return <CurrentPetContext value={owner ?? selectedPet}>{children}</CurrentPetContext>;
}

/** Loads the record `id`, by default the route's, and keeps it up to date. The screen closes when it is deleted. */
export function RecordDetailLoader<Kind extends EntityKind>({
  kind,
  id,
  children,
}: LoaderProps<Kind, RowOf<Kind>> & { id?: string }): ReactElement {
  const { id: routeId = '' } = useLocalSearchParams<{ id?: string }>();
  const query = useLiveQuery(createRowQuery(kind), id ?? routeId);
  const [lastRow, setLastRow] = useState(query.data);
  if (query.data && query.data !== lastRow) setLastRow(query.data);
  const isFocused = useIsFocused();
  const shouldClose = isFocused && query.data === null && Boolean(lastRow);

  useEffect(() => {
    if (shouldClose) goBack();
  }, [shouldClose]);

  if (lastRow) return <OwnerProvider row={lastRow}>{children(lastRow)}</OwnerProvider>;
  return query.data === null ? <NotFoundScreen /> : <PendingScreen query={query} />;
}

function StoredRecordLoader<Kind extends EntityKind>({
  kind,
  id,
  children,
}: LoaderProps<Kind, RowOf<Kind>> & { id: string }): ReactElement {
  const query = useLiveQuery(createRowQuery(kind), id);
  const [firstRow, setFirstRow] = useState(query.data);
  if (query.data && !firstRow) setFirstRow(query.data);

  if (firstRow) return <OwnerProvider row={firstRow}>{children(firstRow)}</OwnerProvider>;
  return query.data === null ? <NotFoundScreen /> : <PendingScreen query={query} />;
}

/** A tapped notification can select another pet while a form is open. A new record stays with the initial one. */
export function InitialPetProvider({ children }: { children: ReactNode }): ReactElement {
  const selectedPet = use(CurrentPetContext);
  const [initialPetId] = useState(selectedPet?.id);
  const initialPet = usePets().find((pet) => pet.id === initialPetId);
  return <CurrentPetContext value={initialPet ?? selectedPet}>{children}</CurrentPetContext>;
}

/** Gives a form the record named by the route's `id` as it was when opened, or null when there is no `id`. */
export function RecordFormLoader<Kind extends EntityKind>({
  kind,
  children,
}: LoaderProps<Kind, RowOf<Kind> | null>): ReactNode {
  const { id } = useLocalSearchParams<{ id?: string }>();
  return id === undefined ? (
    <InitialPetProvider>{children(null)}</InitialPetProvider>
  ) : (
    <StoredRecordLoader kind={kind} id={id}>
      {children}
    </StoredRecordLoader>
  );
}
