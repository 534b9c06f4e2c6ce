import { ActivityIndicator } from 'react-native';
import { useShareFile } from '../hooks/useShareFile';
import { HeaderButton } from './IconButton';

/** A header action that downloads the API's path and opens the share sheet. */
export function ShareFileButton({ icon, path, params, ...props }) {
  const { shareDownload, isPending } = useShareFile();
  return (
    <HeaderButton
      icon={isPending ? Spinner : icon}
      aria-busy={isPending}
      onPress={() => shareDownload(path, params)}
      {...props}
    />
  );
}

function Spinner({ color }) {
  return <ActivityIndicator aria-hidden color={color} />;
}
