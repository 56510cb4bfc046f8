import { useLocalSearchParams } from 'expo-router';
import { FileDetail } from '@/screens/job/file/FileDetail';

export default function FilePage() {
  const { id, address } = useLocalSearchParams<{ id: string; address: string }>();
  return <FileDetail id={id} address={Number(address)} />;
}
