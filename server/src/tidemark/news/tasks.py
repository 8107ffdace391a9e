from tidemark.runtime import TaskDefinition

TASKS: list[TaskDefinition] = []
