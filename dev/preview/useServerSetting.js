import { useEffect, useState } from 'react';
import { devApi } from './devApi';

/**
 * Returns the dev server's setting at `path`, and a function that changes it with `method`. The
 * setting is `{}` until it has loaded, and while the server is down.
 */
export const useServerSetting = (path, method = 'post') => {
  const [setting, setSetting] = useState({});

  useEffect(() => {
    devApi.get(path).then(
      ({ data }) => setSetting(data),
      () => {},
    );
  }, [path]);

  const changeSetting = async changes =>
    setSetting((await devApi[method](path, changes)).data);

  return [setting, changeSetting];
};
