import { NotFoundScreen } from '../components/not-found-screen';

export default function NotFoundRoute() {
  return <NotFoundScreen title="This link doesn’t work" message="It may be mistyped or out of date." />;
}
