import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import Button from './Button';

const INITIAL_COUNT = 5;
const STEP_COUNT = 25;

/** Renders the first few `items` inside a card, with a button that reveals more. */
export default function PartialList({ items, renderItem }) {
  const { t } = useTranslation();
  const [visibleCount, setVisibleCount] = useState(INITIAL_COUNT);
  return (
    <>
      {items.slice(0, visibleCount).map(renderItem)}
      {items.length > visibleCount && (
        <Button
          variant="link"
          label={t('common.showMore')}
          onPress={() => setVisibleCount(visibleCount + STEP_COUNT)}
        />
      )}
    </>
  );
}
