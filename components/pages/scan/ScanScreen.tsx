import { zodResolver } from '@hookform/resolvers/zod';
import { useIsFocused } from '@react-navigation/native';
import { useRef, useState } from 'react';
import { useForm } from 'react-hook-form';
import { Keyboard, View } from 'react-native';

import { Button } from '@/components/common/Button';
import { FormTextField } from '@/components/common/FormFields';
import { useAppNavigation } from '@/components/layout/navigation';
import { Screen } from '@/components/layout/Screen';
import { siteInputSchema } from '@/domain/api/sites';
import { useDevice } from '@/services/device/context';
import { useStoreIdLookup } from '@/services/sites/useStoreIdLookup';

import { MatchChoiceSheet, NoMatchSheet, type ScanResult } from './ScanResultSheets';
import { Viewfinder } from './Viewfinder';

const storeIdFormSchema = siteInputSchema.pick({ storeId: true });

function StoreIdForm({ isSearching, onSubmit }: { isSearching: boolean; onSubmit: (storeId: string) => void }) {
  const form = useForm({ resolver: zodResolver(storeIdFormSchema), defaultValues: { storeId: '' } });
  const submitForm = form.handleSubmit(({ storeId }) => onSubmit(storeId));
  return (
    <View className="flex-row items-start gap-3">
      <FormTextField
        form={form}
        name="storeId"
        label="Or type the store ID"
        autoCapitalize="characters"
        autoCorrect={false}
        enterKeyHint="search"
        onSubmitEditing={() => submitForm()}
        className="flex-1"
      />
      <Button label="Find" size="large" isLoading={isSearching} onPress={submitForm} className="mt-0.5 min-w-24" />
    </View>
  );
}

export function ScanScreen({ projectId }: { projectId?: string }) {
  const navigation = useAppNavigation();
  const isFocused = useIsFocused();
  const device = useDevice();
  const lookUpStoreId = useStoreIdLookup(projectId);
  const [isSearching, setIsSearching] = useState(false);
  const [result, setResult] = useState<ScanResult | null>(null);
  // A ref, because the scanner can fire again before a state change has rendered.
  const isHandlingScan = useRef(false);

  async function findSite(value: string) {
    const storeId = value.trim();
    if (isHandlingScan.current || storeId === '') return;
    isHandlingScan.current = true;
    Keyboard.dismiss();

    setIsSearching(true);
    const lookup = await lookUpStoreId(storeId);
    setIsSearching(false);
    if (!navigation.isFocused()) return resumeScanning();

    const [firstMatch, ...otherMatches] = lookup.matches;
    device.playHaptic(firstMatch ? 'success' : 'error');
    if (firstMatch && otherMatches.length === 0) navigation.replace('Site', { siteId: firstMatch.id });
    else setResult({ ...lookup, storeId });
  }

  function resumeScanning() {
    setResult(null);
    isHandlingScan.current = false;
  }

  return (
    <Screen title="Scan store ID" isNarrow footer={<StoreIdForm isSearching={isSearching} onSubmit={findSite} />}>
      {isFocused && <Viewfinder isSearching={isSearching} onScan={findSite} />}
      {result && result.matches.length > 0 && <MatchChoiceSheet result={result} onClose={resumeScanning} />}
      {result?.matches.length === 0 && <NoMatchSheet result={result} projectId={projectId} onClose={resumeScanning} />}
    </Screen>
  );
}
