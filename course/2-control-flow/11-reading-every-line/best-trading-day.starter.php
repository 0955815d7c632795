<?php

while (($line = fgets(STDIN)) !== false) {

}
