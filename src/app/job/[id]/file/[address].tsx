import { useLocalSearchParams } from 'expo-router';
import { FileScreen } from '@/screens/FileScreen';

export default function FilePage() {
  const { id, address } = useLocalSearchParams<{ id: string; address: string }>();
  return <FileScreen id={id} address={Number(address)} />;
}
