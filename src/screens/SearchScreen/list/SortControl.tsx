import {useAtom} from 'jotai';
import ChevronDownIcon from 'lucide-static/icons/chevron-down.svg';
import {type ReactElement, useState} from 'react';
import {useTranslation} from 'react-i18next';

import {Icon} from '@/components/Icon';
import {Row} from '@/components/layout';
import {OptionSheet} from '@/components/OptionSheet';
import {Text} from '@/components/Text';
import {Touchable} from '@/components/Touchable';

import {sortOrderAtom} from '../atoms';
import {SORT_ORDERS, type SortOrder} from './sortResults';

export function SortControl(): ReactElement {
  const {t} = useTranslation();
  const [sortOrder, setSortOrder] = useAtom(sortOrderAtom);
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const getLabel = (order: SortOrder): string => t(`search.sort.order.${order}`);

  return (
    <>
      <Touchable
        aria-label={t('search.sort.button', {order: getLabel(sortOrder)})}
        onPress={() => setIsSheetOpen(true)}>
        <Row $gap="xxs">
          <Text variant="label" color="secondaryText">
            {getLabel(sortOrder)}
          </Text>
          <Icon source={ChevronDownIcon} size="small" color="secondaryText" />
        </Row>
      </Touchable>
      <OptionSheet
        title={t('search.sort.title')}
        isOpen={isSheetOpen}
        options={SORT_ORDERS}
        selectedOption={sortOrder}
        getLabel={getLabel}
        onSelect={setSortOrder}
        onClose={() => setIsSheetOpen(false)}
      />
    </>
  );
}
