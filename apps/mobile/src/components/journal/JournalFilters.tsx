import type { JournalQuery } from '@upbow/shared/journal';
import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { SelectField } from '@/components/forms/SelectField';
import { Column, Row } from '@/components/ui';
import { useAreaOptions } from '@/hooks/useAreaOptions';
import { usePieceOptions } from '@/hooks/usePieceOptions';
import { useWrapStyle } from '@/hooks/useWrapStyle';

export type Filters = Omit<JournalQuery, 'text'>;

interface JournalFiltersProps {
  filters: Filters;
  onChange: (filters: Filters) => void;
}

const MIN_FILTER_WIDTH = 128;

export const JournalFilters = memo(function JournalFilters({
  filters,
  onChange,
}: JournalFiltersProps): ReactNode {
  const { t } = useTranslation();
  const areaOptions = useAreaOptions(() => true);
  const pieceOptions = usePieceOptions(() => true);
  const filterStyle = useWrapStyle(MIN_FILTER_WIDTH);
  const anyOption = { value: null, label: t('journal.all') };

  return (
    <Row gap="md" canWrap>
      <Column style={filterStyle}>
        <SelectField
          label={t('session.area')}
          options={[anyOption, ...areaOptions]}
          value={filters.areaId}
          onChange={(areaId) => onChange({ ...filters, areaId })}
        />
      </Column>
      {pieceOptions.length > 0 && (
        <Column style={filterStyle}>
          <SelectField
            label={t('pieces.piece')}
            options={[anyOption, ...pieceOptions]}
            value={filters.pieceId}
            onChange={(pieceId) => onChange({ ...filters, pieceId })}
          />
        </Column>
      )}
    </Row>
  );
});
