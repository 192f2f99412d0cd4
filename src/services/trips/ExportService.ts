import { forEachTrackPage } from '../../database/trackPointRepository';
import type { Trip } from '../../domain/trips/trip';
import { CSV_HEADER_LINE, formatCsvFileName, formatCsvLine } from '../../domain/trips/tripCsv';
import type { ExportFile } from '../../platform/FileExporter';
import type { ExportState } from '../../store/exportState';
import type { ServiceContext } from '../runtime/ServiceContext';

interface ExportJob {
  trip: Trip;
  isCancelled: boolean;
}

/** Writes a trip as CSV, page by page, and hands the file to the share sheet. */
export class ExportService {
  private activeJob: ExportJob | null = null;

  constructor(private readonly context: ServiceContext) {}

  /** Does nothing while another export runs. A failure is reported through the export store. */
  async exportTrip(trip: Trip): Promise<void> {
    if (this.activeJob !== null) return;
    const job = { trip, isCancelled: false };
    this.activeJob = job;
    try {
      const file = await this.writeCsvFile(job);
      this.publishState(job, { status: 'sharing' });
      await file.openShareSheet();
      this.publishState(job, { status: 'idle' });
    } catch (error) {
      if (job.isCancelled) return;
      const cause = error instanceof Error ? error.message : String(error);
      this.publishState(job, { status: 'failed', cause });
    } finally {
      this.activeJob = null;
    }
  }

  /** The running export writes nothing more. */
  cancelExport(): void {
    if (this.activeJob !== null) this.activeJob.isCancelled = true;
    this.context.stores.export.setState({ status: 'idle' }, true);
  }

  /** Throws if `job` was cancelled, which ends the export. */
  private publishState(job: ExportJob, state: ExportState): void {
    if (job.isCancelled) throw new Error(`Export cancelled: tripId=${job.trip.id}`);
    this.context.stores.export.setState(state, true);
  }

  private async writeCsvFile(job: ExportJob): Promise<ExportFile> {
    const { database, databaseWrites, fileExporter } = this.context;
    const { id: tripId, pointCount } = job.trip;
    this.publishState(job, { status: 'writing', progressRatio: 0 });
    const file = fileExporter.createCsvFile(formatCsvFileName(job.trip));
    file.appendText(CSV_HEADER_LINE);

    await databaseWrites.waitUntilSettled();
    let rowCount = 0;
    await forEachTrackPage(database, tripId, (points) => {
      rowCount += points.length;
      this.publishState(job, { status: 'writing', progressRatio: rowCount / pointCount });
      file.appendText(points.map(formatCsvLine).join(''));
    });
    if (rowCount < pointCount) {
      throw new Error(`Only ${rowCount} of the trip’s ${pointCount} points are saved so far.`);
    }
    return file;
  }
}
