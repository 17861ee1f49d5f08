# Shown on the app's About screen. A line that starts with # is a comment.
name: Your Land Trust

# Indent each line of the mission by two spaces. An empty line starts a new paragraph.
mission: >
  Replace this text with what your organization protects, and why.

# Optional. Remove the # at the start of a line to use it.
# contactEmail: trails@example.org
# phone: 215-555-0100
# websiteUrl: https://example.org
