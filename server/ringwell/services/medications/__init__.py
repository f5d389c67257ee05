"""My medicines: schedules, doses, supply and renewal."""
