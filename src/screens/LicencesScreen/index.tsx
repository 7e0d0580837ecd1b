import {FlashList} from '@shopify/flash-list';
import PackageIcon from 'lucide-static/icons/package.svg';
import {type ReactElement, useState} from 'react';
import {useTranslation} from 'react-i18next';

import licences from '@/assets/licences.json';
import {Divider} from '@/components/layout';
import {LinkRow} from '@/components/LinkRow';
import {Screen} from '@/components/Screen';
import {Sheet} from '@/components/Sheet';
import {Text} from '@/components/Text';
import {TopBar} from '@/components/TopBar';

type PackageLicence = (typeof licences)[number];

export function LicencesScreen(): ReactElement {
  const {t} = useTranslation();
  // Separate states keep the text in the sheet while it closes.
  const [selectedPackage, setSelectedPackage] = useState<PackageLicence | null>(null);
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  function openLicence(packageLicence: PackageLicence): void {
    setSelectedPackage(packageLicence);
    setIsSheetOpen(true);
  }

  return (
    <Screen>
      <TopBar exitButton="back" title={t('settings.licences')} />
      <FlashList
        data={licences}
        keyExtractor={({name}) => name}
        ItemSeparatorComponent={Divider}
        renderItem={({item}) => (
          <LinkRow
            icon={PackageIcon}
            title={item.name}
            subtitle={item.licence}
            onPress={() => openLicence(item)}
          />
        )}
      />
      {selectedPackage && (
        <Sheet
          title={selectedPackage.name}
          isOpen={isSheetOpen}
          onClose={() => setIsSheetOpen(false)}>
          <Text variant="caption" color="secondaryText">
            {selectedPackage.text}
          </Text>
        </Sheet>
      )}
    </Screen>
  );
}
