import { useLocalSearchParams } from 'expo-router';
import { AllCopies } from '@/screens/backup/AllCopies';

export default function CopiesPage() {
  const { id } = useLocalSearchParams<{ id: string }>();
  return <AllCopies id={id} />;
}
