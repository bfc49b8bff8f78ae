import { describeDatabaseContract } from '../contracts/database';
import { describeFileSystemContract } from '../contracts/fileSystem';
import { createTemporaryDirectory } from '../temporaryDirectory';
import { createNodeStorageServices } from './nodeStorageServices';

describeFileSystemContract(() => createNodeStorageServices(createTemporaryDirectory()).fileSystem);
describeDatabaseContract(() => createNodeStorageServices(createTemporaryDirectory()).databaseDriver);
