"""The health summary that a doctor receives, which the patient can preview and print."""
