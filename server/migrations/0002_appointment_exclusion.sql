-- A reschedule hold shares original_appointment_id with the appointment that it replaces, so only those two may overlap.
ALTER TABLE "appointments" ADD CONSTRAINT "appointments_no_overlap" EXCLUDE USING gist (
  "staff_id" WITH =,
  tstzrange("start_at", "blocked_until") WITH &&,
  "original_appointment_id" WITH <>
) WHERE ("status" IN ('held', 'booked'));
