import {normalizeSearchText} from '../utilities/text';

const CLOSED_STATUSES = ['delivered', 'cancelled'];
const LAST_DATE = '9999-12-31';

/** For each record type of the feed: its table, and how each queryable column derives from the record. */
export const RECORD_TABLES = {
  clinic: {table: 'clinics', columns: {}},
  member: {table: 'members', columns: {state: (member) => member.state}},
  labLink: {
    table: 'lab_links',
    columns: {lab_clinic_id: (link) => link.labClinicId, unlinked_at: (link) => link.unlinkedAt},
  },
  catalogItem: {
    table: 'catalog_items',
    columns: {sort_index: (item) => item.sortIndex, archived_at: (item) => item.archivedAt},
  },
  preset: {table: 'presets', columns: {catalog_item_id: (preset) => preset.catalogItemId}},
  fabricator: {table: 'fabricators', columns: {archived_at: (fabricator) => fabricator.archivedAt}},
  patient: {
    table: 'patients',
    columns: {
      sort_key: (patient) => normalizeSearchText(`${patient.lastName} ${patient.firstName}`),
      search_text: (patient) => normalizeSearchText(`${patient.firstName} ${patient.lastName} ${patient.mrn}`),
      dob: (patient) => patient.dob,
      mrn: (patient) => normalizeSearchText(patient.mrn),
      deleted_at: (patient) => patient.deletedAt,
    },
  },
  evaluation: {
    table: 'evaluations',
    columns: {
      patient_id: (evaluation) => evaluation.patientId,
      status: (evaluation) => evaluation.status,
      created_at: (evaluation) => evaluation.createdAt,
      updated_at: (evaluation) => evaluation.updatedAt,
    },
  },
  scan: {
    table: 'scans',
    columns: {
      evaluation_id: (scan) => scan.evaluationId,
      upload_state: (scan) => scan.uploadState,
      captured_at: (scan) => scan.capturedAt,
    },
  },
  order: {
    table: 'orders',
    columns: {
      status: (order) => order.status,
      is_open: (order) => Number(!CLOSED_STATUSES.includes(order.status)),
      number: (order) => order.number,
      search_text: (order) => order.number?.toLowerCase() ?? '',
      patient_id: (order) => order.patientId,
      evaluation_id: (order) => order.evaluationId,
      catalog_item_id: (order) => order.catalogItemId,
      clinic_id: (order) => order.clinicId,
      due_date: (order) => order.dueDate,
      due_sort_key: (order) => order.dueDate ?? LAST_DATE,
      is_rush: (order) => (order.isRush ? 1 : 0),
      created_at: (order) => order.createdAt,
      updated_at: (order) => order.updatedAt,
    },
  },
  orderEvent: {
    table: 'order_events',
    columns: {order_id: (event) => event.orderId, at: (event) => event.at, actor_id: (event) => event.actorId},
  },
  comment: {
    table: 'comments',
    columns: {
      order_id: (comment) => comment.orderId,
      at: (comment) => comment.at,
      author_id: (comment) => comment.authorId,
    },
  },
  attachment: {
    table: 'attachments',
    columns: {
      order_id: (attachment) => attachment.orderId,
      upload_state: (attachment) => attachment.uploadState,
      created_at: (attachment) => attachment.createdAt,
    },
  },
  delivery: {
    table: 'deliveries',
    columns: {
      order_id: (delivery) => delivery.orderId,
      state: (delivery) => delivery.state,
      scheduled_at: (delivery) => delivery.scheduledAt,
    },
  },
};
