import { Article } from '@/screens/settings/Article';

export default function HelpPage() {
  return <Article page="help" />;
}
