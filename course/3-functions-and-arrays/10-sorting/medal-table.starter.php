<?php
function rankTeams(array $rows): array
{

}
