import type { StorageServices } from '../../src/platform/services';

/** Called around each file or database operation. It may throw, or end the process. */
type OperationHook = (moment: 'before' | 'after') => void;

const HANDLE_FACTORIES = ['open', 'openReader', 'openWriter'];
const SYNCHRONOUS_METHODS = ['getDisplayUri'];

function interceptMethods<Service extends object>(service: Service, hook: OperationHook): Service {
  const entries = Object.entries(service).map(([name, member]) => {
    if (typeof member !== 'function' || SYNCHRONOUS_METHODS.includes(name)) return [name, member];
    async function runOperation(...parameters: unknown[]): Promise<unknown> {
      // A handle is closed even when its `close` is made to fail, so that tests leak no descriptor.
      if (name !== 'close') hook('before');
      const result = await member(...parameters);
      if (HANDLE_FACTORIES.includes(name)) return interceptMethods(result, hook);
      hook('after');
      return result;
    }
    return [name, runOperation];
  });
  return Object.fromEntries(entries);
}

/** Returns `services` with `hook` around every operation, including those of open files and connections. */
export function interceptOperations(services: StorageServices, hook: OperationHook): StorageServices {
  return {
    ...services,
    databaseDriver: interceptMethods(services.databaseDriver, hook),
    fileSystem: interceptMethods(services.fileSystem, hook),
    imageResizer: interceptMethods(services.imageResizer, hook),
  };
}
