CREATE TABLE `badgeUnlocks` (
	`id` text PRIMARY KEY NOT NULL,
	`petId` text NOT NULL,
	`badgeKey` text NOT NULL,
	`unlockedAt` text NOT NULL,
	FOREIGN KEY (`petId`) REFERENCES `pets`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE UNIQUE INDEX `badgeUnlocksByBadge` ON `badgeUnlocks` (`petId`,`badgeKey`);--> statement-breakpoint
CREATE TABLE `checkIns` (
	`id` text PRIMARY KEY NOT NULL,
	`petId` text NOT NULL,
	`placeName` text NOT NULL,
	`placeType` text NOT NULL,
	`city` text NOT NULL,
	`lat` real,
	`lng` real,
	`date` text NOT NULL,
	`description` text NOT NULL,
	`favorite` integer NOT NULL,
	`photoUris` text NOT NULL,
	`cityKey` text,
	`searchText` text NOT NULL,
	FOREIGN KEY (`petId`) REFERENCES `pets`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE INDEX `checkInsByDate` ON `checkIns` (`petId`,`date`,`id`);--> statement-breakpoint
CREATE INDEX `checkInsByCity` ON `checkIns` (`petId`,`cityKey`,`date`);--> statement-breakpoint
CREATE INDEX `checkInsByPlaceType` ON `checkIns` (`petId`,`placeType`,`date`,`id`);--> statement-breakpoint
CREATE INDEX `checkInsByFavorite` ON `checkIns` (`petId`,`favorite`,`date`,`id`);--> statement-breakpoint
CREATE TABLE `deviceState` (
	`key` text PRIMARY KEY NOT NULL,
	`value` text NOT NULL
);
--> statement-breakpoint
CREATE TABLE `diaryEntries` (
	`id` text PRIMARY KEY NOT NULL,
	`petId` text NOT NULL,
	`milestoneKey` text,
	`title` text NOT NULL,
	`date` text NOT NULL,
	`text` text NOT NULL,
	`photoUris` text NOT NULL,
	`searchText` text NOT NULL,
	FOREIGN KEY (`petId`) REFERENCES `pets`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE INDEX `diaryEntriesByDate` ON `diaryEntries` (`petId`,`date`,`id`);--> statement-breakpoint
CREATE INDEX `diaryEntriesByMilestone` ON `diaryEntries` (`petId`,`milestoneKey`);--> statement-breakpoint
CREATE TABLE `drafts` (
	`key` text PRIMARY KEY NOT NULL,
	`petId` text NOT NULL,
	`formValues` text NOT NULL,
	`photoUris` text NOT NULL,
	FOREIGN KEY (`petId`) REFERENCES `pets`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE TABLE `expenses` (
	`id` text PRIMARY KEY NOT NULL,
	`petId` text NOT NULL,
	`amountCents` integer NOT NULL,
	`category` text NOT NULL,
	`date` text NOT NULL,
	`note` text,
	`searchText` text NOT NULL,
	FOREIGN KEY (`petId`) REFERENCES `pets`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE INDEX `expensesByDate` ON `expenses` (`petId`,`date`,`id`,`category`,`amountCents`);--> statement-breakpoint
CREATE TABLE `illnessCases` (
	`id` text PRIMARY KEY NOT NULL,
	`petId` text NOT NULL,
	`title` text NOT NULL,
	`startedOn` text NOT NULL,
	`status` text NOT NULL,
	`recoveredOn` text,
	`notes` text NOT NULL,
	`photoUris` text NOT NULL,
	`searchText` text NOT NULL,
	FOREIGN KEY (`petId`) REFERENCES `pets`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE INDEX `illnessCasesByDate` ON `illnessCases` (`petId`,`startedOn`,`id`);--> statement-breakpoint
CREATE INDEX `illnessCasesByStatus` ON `illnessCases` (`petId`,`status`,`startedOn`,`id`);--> statement-breakpoint
CREATE TABLE `illnessEntries` (
	`id` text PRIMARY KEY NOT NULL,
	`caseId` text NOT NULL,
	`date` text NOT NULL,
	`type` text NOT NULL,
	`text` text NOT NULL,
	`photoUris` text NOT NULL,
	`petId` text NOT NULL,
	`searchText` text NOT NULL,
	FOREIGN KEY (`caseId`) REFERENCES `illnessCases`(`id`) ON UPDATE no action ON DELETE cascade,
	FOREIGN KEY (`petId`) REFERENCES `pets`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE INDEX `illnessEntriesByDate` ON `illnessEntries` (`petId`,`date`,`id`);--> statement-breakpoint
CREATE INDEX `illnessEntriesByCase` ON `illnessEntries` (`caseId`,`date`,`id`);--> statement-breakpoint
CREATE TABLE `medicationLogs` (
	`id` text PRIMARY KEY NOT NULL,
	`scheduleId` text NOT NULL,
	`date` text NOT NULL,
	`time` text NOT NULL,
	`status` text NOT NULL,
	`isExtra` integer NOT NULL,
	`loggedAt` text NOT NULL,
	`name` text NOT NULL,
	`dose` text NOT NULL,
	`petId` text NOT NULL,
	FOREIGN KEY (`scheduleId`) REFERENCES `medicationSchedules`(`id`) ON UPDATE no action ON DELETE cascade,
	FOREIGN KEY (`petId`) REFERENCES `pets`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE UNIQUE INDEX `medicationLogsByDose` ON `medicationLogs` (`scheduleId`,`date`,`time`,`isExtra`);--> statement-breakpoint
CREATE INDEX `medicationLogsByInstant` ON `medicationLogs` (`scheduleId`,`status`,`loggedAt`);--> statement-breakpoint
CREATE INDEX `medicationLogsByDate` ON `medicationLogs` (`petId`,`date`,`id`);--> statement-breakpoint
CREATE TABLE `medicationSchedules` (
	`id` text PRIMARY KEY NOT NULL,
	`petId` text NOT NULL,
	`caseId` text,
	`name` text NOT NULL,
	`dose` text NOT NULL,
	`times` text NOT NULL,
	`intervalDays` integer NOT NULL,
	`startsOn` text NOT NULL,
	`endsOn` text,
	`effectiveFrom` text,
	`earlierPeriods` text NOT NULL,
	`trackedFrom` text,
	`searchText` text NOT NULL,
	FOREIGN KEY (`petId`) REFERENCES `pets`(`id`) ON UPDATE no action ON DELETE cascade,
	FOREIGN KEY (`caseId`) REFERENCES `illnessCases`(`id`) ON UPDATE no action ON DELETE set null
);
--> statement-breakpoint
CREATE INDEX `medicationSchedulesByDate` ON `medicationSchedules` (`petId`,`startsOn`,`id`);--> statement-breakpoint
CREATE INDEX `medicationSchedulesByEnd` ON `medicationSchedules` (`petId`,`endsOn`,`id`);--> statement-breakpoint
CREATE INDEX `medicationSchedulesByCase` ON `medicationSchedules` (`caseId`);--> statement-breakpoint
CREATE TABLE `memoirs` (
	`id` text PRIMARY KEY NOT NULL,
	`petId` text NOT NULL,
	`year` integer NOT NULL,
	`featuredPhotoUris` text NOT NULL,
	`closingNote` text NOT NULL,
	`exportedAt` text,
	`searchText` text NOT NULL,
	FOREIGN KEY (`petId`) REFERENCES `pets`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE UNIQUE INDEX `memoirsByYear` ON `memoirs` (`petId`,`year`);--> statement-breakpoint
CREATE TABLE `pets` (
	`id` text PRIMARY KEY NOT NULL,
	`name` text NOT NULL,
	`species` text NOT NULL,
	`breed` text,
	`sex` text NOT NULL,
	`birthDate` text,
	`arrivalDate` text,
	`avatarUri` text,
	`createdAt` text NOT NULL,
	`microchipNumber` text,
	`neutered` integer,
	`allergies` text,
	`vetName` text,
	`vetPhone` text,
	`archivedOn` text,
	`archiveReason` text
);
--> statement-breakpoint
CREATE TABLE `settings` (
	`key` text PRIMARY KEY NOT NULL,
	`value` text NOT NULL
);
--> statement-breakpoint
CREATE TABLE `vaccineDoses` (
	`id` text PRIMARY KEY NOT NULL,
	`petId` text NOT NULL,
	`presetKey` text,
	`customName` text,
	`givenOn` text NOT NULL,
	`nextDueOn` text NOT NULL,
	`clinic` text,
	`note` text,
	`dueDateEdited` integer,
	`trackingStopped` integer,
	`photoUris` text NOT NULL,
	`vaccineKey` text NOT NULL,
	`searchText` text NOT NULL,
	FOREIGN KEY (`petId`) REFERENCES `pets`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE INDEX `vaccineDosesByDate` ON `vaccineDoses` (`petId`,`givenOn`,`id`);--> statement-breakpoint
CREATE INDEX `vaccineDosesByVaccine` ON `vaccineDoses` (`petId`,`vaccineKey`,`givenOn`,`id`);--> statement-breakpoint
CREATE TABLE `weightEntries` (
	`id` text PRIMARY KEY NOT NULL,
	`petId` text NOT NULL,
	`date` text NOT NULL,
	`kg` real NOT NULL,
	FOREIGN KEY (`petId`) REFERENCES `pets`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE INDEX `weightEntriesByDate` ON `weightEntries` (`petId`,`date`,`id`,`kg`);