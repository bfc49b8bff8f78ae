import type { DatabaseConnection, DatabaseDriver } from '../../src/platform/database';
import type { SharingService } from '../../src/platform/sharing';
import type { Fault } from '../previewControls';

export class FaultInjector {
  private readonly activeFaults: Set<Fault>;
  private readonly clearEvents = new EventTarget();

  constructor(initialFaults: Fault[] = []) {
    this.activeFaults = new Set(initialFaults);
  }

  injectFault(fault: Fault): void {
    this.activeFaults.add(fault);
  }

  clearFault(fault: Fault): void {
    this.activeFaults.delete(fault);
    this.clearEvents.dispatchEvent(new Event(fault));
  }

  isActive(fault: Fault): boolean {
    return this.activeFaults.has(fault);
  }

  throwIfActive(fault: Fault): void {
    if (this.activeFaults.has(fault)) throw new Error(`Injected fault: ${fault}.`);
  }

  throwOnceIfDiskFull(): void {
    if (this.activeFaults.delete('diskFull')) throw new Error('Injected fault: database or disk is full.');
  }

  async waitUntilCleared(fault: Fault): Promise<void> {
    if (!this.activeFaults.has(fault)) return;
    await new Promise((resolve) => this.clearEvents.addEventListener(fault, resolve, { once: true }));
  }
}

function addConnectionFaults(connection: DatabaseConnection, faults: FaultInjector): DatabaseConnection {
  return {
    async execute(script) {
      if (script === 'COMMIT') faults.throwOnceIfDiskFull();
      await connection.execute(script);
    },
    async query(sql, parameters) {
      if (/^\s*(select|with)\b/i.test(sql)) {
        await faults.waitUntilCleared('queryHang');
        faults.throwIfActive('queryError');
      }
      return connection.query(sql, parameters);
    },
    close: () => connection.close(),
  };
}

export function addDatabaseFaults(driver: DatabaseDriver, faults: FaultInjector): DatabaseDriver {
  return {
    async open(name) {
      faults.throwIfActive('databaseOpen');
      return addConnectionFaults(await driver.open(name), faults);
    },
    remove: (name) => driver.remove(name),
  };
}

export function addSharingFaults(service: SharingService, faults: FaultInjector): SharingService {
  return {
    ...service,
    async shareFiles(paths, mimeType) {
      if (faults.isActive('shareCancel')) return 'cancelled';
      return faults.isActive('shareUnknown') ? 'unknown' : service.shareFiles(paths, mimeType);
    },
  };
}
