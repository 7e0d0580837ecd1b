import {useNavigation} from '@react-navigation/native';
import GlobeIcon from 'lucide-static/icons/globe.svg';
import ReceiptIcon from 'lucide-static/icons/receipt-text.svg';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import {SectionDivider} from '@/components/layout';
import {LinkRow} from '@/components/LinkRow';
import type {KindergartenDetail} from '@naranhi/core/api/kindergarten';

const FEES_PAGE_URL = 'https://e-childschoolinfo.moe.go.kr/kinderMt/kinderEducateAndCost.do';

export function LinksSection({
  kindergarten,
}: {
  kindergarten: KindergartenDetail;
}): ReactElement | null {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {homepage, officialCode, type} = kindergarten;
  // A home-based centre's code belongs to the childcare portal, not to the ministry's site.
  const feesUrl =
    officialCode && type !== 'home'
      ? `${FEES_PAGE_URL}?ittId=${encodeURIComponent(officialCode)}`
      : null;
  if (homepage === null && feesUrl === null) return null;

  return (
    <>
      <SectionDivider />
      {homepage !== null && (
        <LinkRow
          icon={GlobeIcon}
          title={t('detail.links.homepage')}
          onPress={() => navigation.navigate('Browser', {url: homepage})}
        />
      )}
      {feesUrl !== null && (
        <LinkRow
          icon={ReceiptIcon}
          title={t('detail.links.fees')}
          onPress={() => navigation.navigate('Browser', {url: feesUrl})}
        />
      )}
    </>
  );
}
