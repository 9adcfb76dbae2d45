"""Procedural ticks, look-alikes and surfaces, drawn on the CPU."""
