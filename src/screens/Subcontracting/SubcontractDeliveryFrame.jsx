import { FreshQueryContent } from '../../components/FreshQueryContent';
import { Screen } from '../../components/Screen';
import { useSubcontract } from '../../hooks/useSubcontracting';
import { joinParts } from '../../utils/format';

/** Loads the subcontract with id, and renders children(order) under a header that names it. */
export function SubcontractDeliveryFrame({ id, title, children }) {
  const query = useSubcontract(id);
  const order = query.data;
  return (
    <Screen
      title={title}
      subtitle={order && joinParts(order.no, order.accountName)}
    >
      <FreshQueryContent query={query}>{children}</FreshQueryContent>
    </Screen>
  );
}
