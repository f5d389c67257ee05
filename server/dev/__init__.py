"""The development entry: fake gateways, sample data and a simulated care team."""
