import Check from 'lucide-react-native/icons/check';
import ClipboardList from 'lucide-react-native/icons/clipboard-list';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { PagedList } from '../../components/PagedList';
import { useSuggestions } from '../../hooks/usePlanning';
import { CausesSheet } from './CausesSheet';
import { SuggestionCard } from './SuggestionCard';

/** The suggestions of one method: work_order, subcontract or purchase. */
export function SuggestionList({ method }) {
  const { t } = useTranslation();
  const query = useSuggestions(method);
  const [explainedRequirement, setExplainedRequirement] = useState(null);
  return (
    <>
      <PagedList
        query={query}
        variant="cards"
        emptyState={{
          icon: ClipboardList,
          badgeIcon: Check,
          title: t(`planning.empty.${method}`),
          hint: t('planning.emptyHint'),
        }}
        renderItem={({ requirements }) => (
          <SuggestionCard
            requirements={requirements}
            onShowCauses={setExplainedRequirement}
          />
        )}
      />
      {explainedRequirement && (
        <CausesSheet
          requirement={explainedRequirement}
          onClose={() => setExplainedRequirement(null)}
        />
      )}
    </>
  );
}
