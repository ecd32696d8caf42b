import {useEffect, useState} from 'react';

type Output = {externalAction?: string; announcement?: string};

/** Shows what the stand-ins last handed to another app and to the screen reader. */
export function DeviceOutput() {
  const [output, setOutput] = useState<Output>({});

  useEffect(() => {
    function handleMessage({origin, data}: MessageEvent<Output>) {
      if (origin === window.location.origin) {
        setOutput(previousOutput => ({...previousOutput, ...data}));
      }
    }
    window.addEventListener('message', handleMessage);
    return () => window.removeEventListener('message', handleMessage);
  }, []);

  return (
    <dl>
      <dt>Opened in another app</dt>
      <dd>{output.externalAction ?? 'Nothing yet'}</dd>
      <dt>Screen reader announcement</dt>
      <dd>{output.announcement ?? 'Nothing yet'}</dd>
    </dl>
  );
}
