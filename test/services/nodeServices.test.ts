import { describeClockContract } from '../contracts/clock';
import { describeDatabaseContract } from '../contracts/database';
import { describeFileSystemContract } from '../contracts/fileSystem';
import { createTemporaryDirectory } from '../temporaryDirectory';
import { setTimeZone } from '../time';
import { createNodeStorageServices } from './nodeStorageServices';

describeFileSystemContract(() => createNodeStorageServices(createTemporaryDirectory()).fileSystem);
describeDatabaseContract(() => createNodeStorageServices(createTemporaryDirectory()).databaseDriver);
describeClockContract(createNodeStorageServices(createTemporaryDirectory()).clock, setTimeZone);
