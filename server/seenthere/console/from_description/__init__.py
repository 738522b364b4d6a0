"""Adds a video from its link and description: paste, review, save."""
