import { useEffect, useState } from 'react';
import { useDevice } from '@/contexts/session';

/** Whether the phone has any network. Before sign-in there is no sync to tell more. */
export function useIsConnected(): boolean {
  const { network } = useDevice();
  const [isConnected, setIsConnected] = useState(true);
  useEffect(() => {
    const check = () => void network.isConnected().then(setIsConnected);
    check();
    return network.onChange(check);
  }, [network]);
  return isConnected;
}
